import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconPaths';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import type { ColorName } from '../../theme/palettes';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  caption?: string;
  color?: ColorName;
  isFirst?: boolean;
  isLast?: boolean;
  /** A row with `onPress` ends in a chevron; any other row ends in its children. */
  onPress?(): void;
}>;

export function SettingsRow(props: Props): ReactElement {
  const { icon, title, caption, color, isFirst = false, isLast = false, onPress, children } = props;
  return (
    <ListRow isFirst={isFirst} isLast={isLast} accessibilityLabel={title} onPress={onPress}>
      <Icon name={icon} color={color} />
      <RowText title={title} caption={caption} color={color} />
      {onPress ? <Icon name="chevronRight" size={18} color="textSecondary" /> : children}
    </ListRow>
  );
}
