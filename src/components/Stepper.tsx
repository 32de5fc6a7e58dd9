import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { clamp } from '../analysis/geometry';
import { parseWholeNumber } from '../text/numberInput';
import { sizes, spacing } from '../theme/measures';
import { createFieldStyle } from '../theme/surfaces';
import { fonts } from '../theme/typography';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { Icon } from './icons/Icon';
import { Touchable } from './Touchable';

type Props = {
  /** Shown under the value. */
  label: string;
  /** Read by screen readers, as in "Increase hits". */
  name: string;
  /** `null` is not entered. Typed text that is not a whole number is reported as `NaN`. */
  value: number | null;
  max: number;
  step?: number;
  error?: string;
  onChange(value: number, isTyped: boolean): void;
  /** Makes the count optional. Without it, erased text is reported as 0. */
  onClear?(): void;
};

/** A count that can be stepped or typed. It takes half of a `StepperGrid` row. */
export function Stepper(props: Props): ReactElement {
  const { label, name, value, max, step = 1, error, onChange, onClear } = props;
  const styles = useStyles();
  const [typed, setTyped] = useState<{ text: string; value: number } | null>(null);
  const isTypedTextCurrent = typed !== null && Object.is(typed.value, value);
  const storedText = value === null || Number.isNaN(value) ? '' : String(value);

  function handleChangeText(text: string): void {
    const isBlank = text.trim() === '';
    if (isBlank && onClear) {
      setTyped(null);
      return onClear();
    }
    const typedValue = isBlank ? 0 : (parseWholeNumber(text) ?? NaN);
    setTyped({ text, value: typedValue });
    onChange(typedValue, true);
  }

  function stepBy(amount: number): void {
    setTyped(null);
    onChange(clamp((value || 0) + amount, 0, max), false);
  }

  return (
    <View style={styles.cell}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <View style={styles.controls}>
          <Touchable
            aria-label={`Decrease ${name}`}
            disabled={value === 0}
            onPress={() => stepBy(-step)}
            style={styles.button}
          >
            <Icon name="minus" size={20} color="primary" />
          </Touchable>
          <AppTextInput
            aria-label={name.charAt(0).toUpperCase() + name.slice(1)}
            value={isTypedTextCurrent ? typed.text : storedText}
            placeholder={storedText === '' ? '?' : '0'}
            onChangeText={handleChangeText}
            inputMode="numeric"
            selectTextOnFocus
            // On Android, a centred single-line input keeps a drag from scrolling the form.
            multiline={Platform.OS === 'android'}
            submitBehavior="blurAndSubmit"
            style={styles.input}
          />
          <Touchable
            aria-label={`Increase ${name}`}
            disabled={value === max}
            onPress={() => stepBy(step)}
            style={styles.button}
          >
            <Icon name="plus" size={20} color="primary" />
          </Touchable>
        </View>
        <AppText
          variant="label"
          color="textSecondary"
          align="center"
          aria-hidden
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { width: '50%', padding: spacing.xs, gap: spacing.xs },
  box: { ...createFieldStyle(colors), borderColor: colors.border },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  controls: { flexDirection: 'row' },
  button: {
    zIndex: 1,
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    textAlignVertical: 'center',
    fontFamily: fonts.bold,
    fontSize: 20,
    // Three digits are wider than the gap between the buttons on a narrow screen.
    marginHorizontal: -spacing.sm,
  },
  label: { marginTop: -spacing.sm, paddingBottom: 6, pointerEvents: 'none' },
}));
