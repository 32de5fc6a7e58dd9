import { findQuestionErrors } from '../coach/questionRules';
import type { CoachContext, CoachMessage } from '../coach/types';
import { compareOldestFirst, upsertRecord } from '../profiles/recordOrder';
import type { RecordInput } from '../profiles/types';
import { createCoachEngine, type EngineStatus } from '../storage/model/coachEngine';
import { createTaskQueue } from '../storage/taskQueue';
import { assertNoErrors } from '../text/fieldErrors';
import { requireActiveProfile } from './profileSlice';
import type { AppState, SliceContext } from './types';
import { updateProfileRecords } from './updateProfileRecords';

export type AnswerFailure = { questionId: string; stage: 'generation' | 'storage'; error: unknown };

export type CoachSlice = {
  engineStatus: EngineStatus;
  /** The answer being generated. It can belong to a profile that is no longer active. */
  pendingAnswer: { profileId: string; isStopping: boolean } | null;
  /** Changes on every token, so only the pending answer's card may select it. */
  pendingAnswerText: string;
  answerFailure: AnswerFailure | null;
  /** Loads the model, and loads it again on each return to the foreground until the returned function is called. */
  activateCoach(): () => void;
  setCoachForeground(isForeground: boolean): void;
  /** A failure sets `engineStatus`. Never rejects. */
  loadCoach(): Promise<void>;
  /** Discards a pending answer and frees the model's memory. Never rejects. */
  unloadCoach(): Promise<void>;
  /** Stores the question and starts its answer. Resolves without waiting for the answer. */
  askCoach(text: string): Promise<void>;
  /** Starts an answer to the active profile's last message, if that is a question. */
  retryAnswer(): void;
  /** Stops the pending answer, and stores the part that has arrived. */
  stopAnswer(): void;
  /** Stops an answer that is streaming for `profileId`, or for any profile, without storing it. */
  discardAnswer(profileId?: string): Promise<void>;
  clearCoachMessages(): Promise<void>;
};

type AnswerJob = { profileId: string; controller: AbortController; isDiscarded: boolean };

function selectCoachContext(state: AppState): CoachContext {
  const { games, pastSeasons, practiceSessions, formAnalyses, today, settings } = state;
  const profile = requireActiveProfile(state);
  const { units } = settings;
  return { profile, games, pastSeasons, practiceSessions, formAnalyses, today, units };
}

export function createCoachSlice(context: SliceContext): CoachSlice {
  const { set, get, dependencies, repositories, generateIdentity } = context;
  const engine = createCoachEngine(dependencies, engineStatus => set({ engineStatus }));
  /** Orders a discard after a question that is still being stored. */
  const enqueueCommand = createTaskQueue();
  let activeJob: AnswerJob | null = null;
  let jobCompletion = Promise.resolve();
  let isCoachActive = false;

  async function saveMessage(
    profileId: string,
    input: RecordInput<CoachMessage>,
  ): Promise<CoachMessage> {
    const message = { ...generateIdentity(), profileId, ...input };
    await repositories.coachMessages.save(message);
    updateProfileRecords(context, profileId, ({ coachMessages }) => ({
      coachMessages: upsertRecord(coachMessages, message, compareOldestFirst),
    }));
    return message;
  }

  /** `snapshot` is the state when the question was asked, since the user can switch profile meanwhile. */
  async function runJob(job: AnswerJob, question: CoachMessage, snapshot: AppState): Promise<void> {
    const { signal } = job.controller;
    let stage: AnswerFailure['stage'] = 'generation';
    try {
      await get().loadCoach();
      if (signal.aborted || get().engineStatus !== 'loaded') return;
      const { text, contextSummary } = await engine.generateAnswer({
        context: selectCoachContext(snapshot),
        messages: snapshot.coachMessages,
        question,
        onText: pendingAnswerText => set({ pendingAnswerText }),
        signal,
      });
      if (job.isDiscarded || (signal.aborted && text === '')) return;
      if (text === '') throw new Error('The coach model returned an empty answer.');
      stage = 'storage';
      const storedText = signal.aborted ? `${text}…` : text;
      await saveMessage(job.profileId, { role: 'coach', text: storedText, contextSummary });
    } catch (error) {
      set({ answerFailure: { questionId: question.id, stage, error } });
    } finally {
      activeJob = null;
      set({ pendingAnswer: null, pendingAnswerText: '' });
    }
  }

  function startAnswer(question: CoachMessage, snapshot: AppState): void {
    const { profileId } = question;
    activeJob = { profileId, controller: new AbortController(), isDiscarded: false };
    set({ pendingAnswer: { profileId, isStopping: false }, answerFailure: null });
    jobCompletion = runJob(activeJob, question, snapshot);
  }

  function stopAnswer(): void {
    if (!activeJob) return;
    set({ pendingAnswer: { profileId: activeJob.profileId, isStopping: true } });
    activeJob.controller.abort();
  }

  async function discardJob(profileId?: string): Promise<void> {
    if (!activeJob || (profileId !== undefined && profileId !== activeJob.profileId)) return;
    activeJob.isDiscarded = true;
    stopAnswer();
    await jobCompletion;
  }

  return {
    engineStatus: 'unloaded',
    pendingAnswer: null,
    pendingAnswerText: '',
    answerFailure: null,

    activateCoach() {
      isCoachActive = true;
      void get().loadCoach();
      return () => {
        isCoachActive = false;
      };
    },

    setCoachForeground(isForeground) {
      if (!isForeground) void get().unloadCoach();
      // The queue orders the load after an unload that is still waiting for an answer to stop.
      else if (isCoachActive) void enqueueCommand(get().loadCoach);
    },

    async loadCoach() {
      if (get().settings.modelState !== 'ready') return;
      await engine.load();
      // The cause may be that the file has vanished. Not awaited: `deleteModel` holds the queue of
      // `restoreModel` while it waits for this load.
      if (get().engineStatus === 'failed') void get().restoreModel();
    },

    unloadCoach: () =>
      enqueueCommand(async () => {
        await discardJob();
        await engine.release();
      }).catch(() => set({ engineStatus: 'failed' })),

    askCoach(text) {
      const snapshot = get();
      return enqueueCommand(async () => {
        assertNoErrors(findQuestionErrors(text));
        const { modelState } = get().settings;
        if (modelState !== 'ready') throw new Error(`modelState is ${modelState}, not ready.`);
        if (activeJob) throw new Error('An answer is already pending.');
        const input = { role: 'user', text: text.trim(), contextSummary: null } as const;
        startAnswer(await saveMessage(requireActiveProfile(snapshot).id, input), snapshot);
        get().trackEvent('coach_question_asked');
      });
    },

    retryAnswer() {
      const snapshot = get();
      const question = snapshot.coachMessages.at(-1);
      void enqueueCommand(async () => {
        if (!activeJob && question?.role === 'user') startAnswer(question, snapshot);
      });
    },

    stopAnswer,

    discardAnswer: profileId => enqueueCommand(() => discardJob(profileId)),

    clearCoachMessages() {
      const profileId = requireActiveProfile(get()).id;
      return enqueueCommand(async () => {
        await discardJob(profileId);
        await repositories.coachMessages.removeByProfile(profileId);
        updateProfileRecords(context, profileId, () => ({ coachMessages: [] }));
      });
    },
  };
}
