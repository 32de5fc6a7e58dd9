import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAnalysisDate, summarizeAnalysis } from '../../analysis/analysisText';
import type { FormAnalysis } from '../../analysis/types';
import { Button } from '../../components/Button';
import { Thumbnail } from '../../components/form/Thumbnail';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useAppStore } from '../../store/useAppStore';
import { radii } from '../../theme/measures';

type Props = { analyses: FormAnalysis[]; onChoose(analysisId: string): void };

/** A sheet's content is not virtualised. */
const PAGE_SIZE = 20;

export function ChooseClipSheet({ analyses, onChoose }: Props): ReactElement {
  const closeSheet = useCloseSheet();
  const today = useAppStore(state => state.today);
  const units = useAppStore(state => state.settings.units);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = analyses.slice(0, rowCount);

  function chooseClip(analysisId: string): void {
    closeSheet();
    onChoose(analysisId);
  }

  return (
    <Sheet title="Compare with">
      <View>
        {rows.map((analysis, index) => {
          const date = formatAnalysisDate(analysis, today);
          const summary = summarizeAnalysis(analysis, units);
          return (
            <ListRow
              key={analysis.id}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              accessibilityLabel={`${date}, ${summary}`}
              onPress={() => chooseClip(analysis.id)}
            >
              <View style={styles.picture}>
                <Thumbnail analysis={analysis} />
              </View>
              <RowText title={date} caption={summary} />
              <Icon name="chevronRight" size={18} color="textSecondary" />
            </ListRow>
          );
        })}
      </View>
      {rowCount < analyses.length && (
        <Button
          variant="text"
          label="Show older clips"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 60, overflow: 'hidden', borderRadius: radii.paper },
});
