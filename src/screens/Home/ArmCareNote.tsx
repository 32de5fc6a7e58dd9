import { useMemo, type ReactElement } from 'react';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { getArmStatus } from '../../games/armCare';
import { describeArmStatus, getArmCareEntry } from '../../games/armCareText';
import { GameSheet } from '../../sheets/game/GameSheet';
import { GlossarySheet } from '../../sheets/GlossarySheet';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';

const ICONS = {
  ready: { name: 'check', color: 'primary' },
  resting: { name: 'moon', color: 'info' },
  uncounted: { name: 'warning', color: 'text' },
} as const;

export function ArmCareNote(): ReactElement | null {
  const openSheet = useOpenSheet();
  const { birthDate, role } = useActiveProfile();
  const games = useAppStore(state => state.games);
  const hasPitched = useMemo(() => games.some(game => game.pitching), [games]);
  const today = useAppStore(state => state.today);
  const status = useMemo(() => getArmStatus(birthDate, games, today), [birthDate, games, today]);
  if (!status || (role === 'batter' && status.state === 'ready' && !hasPitched)) return null;

  const sheet =
    status.state === 'uncounted' ? (
      <GameSheet game={status.game} />
    ) : (
      <GlossarySheet entry={getArmCareEntry(birthDate, today)} />
    );
  return (
    <ListRow isFirst isLast onPress={() => openSheet(sheet)}>
      <Icon {...ICONS[status.state]} />
      <RowText {...describeArmStatus(status)} />
      <Icon name="chevronRight" size={18} color="textSecondary" />
    </ListRow>
  );
}
