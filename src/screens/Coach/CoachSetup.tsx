import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { DownloadActions } from '../../sheets/coach/DownloadActions';
import { DownloadProgress } from '../../sheets/coach/DownloadProgress';
import { FactList, type Fact } from '../../sheets/coach/FactList';
import { ModelDownloadSheet } from '../../sheets/coach/ModelDownloadSheet';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { WhistleArt } from './WhistleArt';

const FEATURES: Fact[] = [
  { icon: 'chart', title: 'Reads your notebook', caption: 'Games, practice and form clips' },
  { icon: 'flag', title: 'Picks your next drill', caption: 'With the numbers behind it' },
  { icon: 'lock', title: 'Keeps it private', caption: 'Questions stay on this phone' },
];

/** The tab until the model is ready. */
export function CoachSetup(): ReactElement {
  const openSheet = useOpenSheet();
  const hasStarted = useAppStore(state => state.settings.modelState !== 'absent');
  return (
    <>
      <ScreenScrollView>
        {hasStarted ? (
          <>
            <DownloadProgress />
            <Card>
              <AppText variant="script" color="primary" role="heading">
                What your coach will do
              </AppText>
              <FactList facts={FEATURES} />
            </Card>
          </>
        ) : (
          <EmptyState
            caption="Meet your coach"
            message="An AI coach that knows your season."
            Art={WhistleArt}
          >
            <FactList facts={FEATURES} />
          </EmptyState>
        )}
      </ScreenScrollView>
      <View style={styles.footer}>
        {hasStarted ? (
          <DownloadActions />
        ) : (
          <Button
            icon="download"
            label="Set up the coach"
            onPress={() => openSheet(<ModelDownloadSheet />)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.xs,
  },
});
