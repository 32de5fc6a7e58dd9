import type { ReactElement } from 'react';
import { Sheet } from '../../components/sheet/Sheet';
import type { Profile } from '../../profiles/types';

export function DeleteProfileSheet(props: { profile: Profile; onDeleted(): void }): ReactElement {
  return <Sheet title={`Delete ${props.profile.name}?`} />;
}
