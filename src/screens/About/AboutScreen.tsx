import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { NotebookArt } from '../../components/art/NotebookArt';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PhotoFrame } from '../../components/PhotoFrame';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigationTypes';
import { spacing } from '../../theme/measures';
import { LICENSE_GROUPS, type LicenseGroup } from './licenses';

function LicenseCard({ group }: { group: LicenseGroup }): ReactElement {
  return (
    <Card>
      <SectionHeader title={group.title} detail={group.licenseName} />
      {group.works.map(({ name, copyrightHolder }) => (
        <View key={name}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            © {copyrightHolder}
          </AppText>
        </View>
      ))}
      <Divider />
      <AppText variant="caption" color="textSecondary" selectable>
        {group.notice}
      </AppText>
    </Card>
  );
}

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<StackHeader title="About" onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <PhotoFrame
          aspectRatio={1.5}
          tilt="left"
          style={styles.photo}
          caption={
            <>
              <AppText variant="scriptLarge" align="center">
                Inningbook
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                Version {version}
              </AppText>
            </>
          }
        >
          <NotebookArt size={104} />
        </PhotoFrame>
        <AppText color="textSecondary" align="center">
          No account needed, and your records stay on your phone. Inningbook is built on the work
          below.
        </AppText>
        {LICENSE_GROUPS.map(group => (
          <LicenseCard key={group.title} group={group} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 200, marginTop: spacing.sm },
});
