import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FieldErrorRegistryContext } from './fieldErrorRegistry';
import { useAnnouncement } from './useAnnouncement';

function RegisteredError({ message }: { message: string }): ReactElement {
  const registry = useContext(FieldErrorRegistryContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);

  useEffect(() => {
    registry?.add(viewRef);
    return () => void registry?.delete(viewRef);
  }, [registry]);

  return (
    <View ref={viewRef} collapsable={false}>
      <AppText variant="caption" color="error" role="alert">
        {message}
      </AppText>
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? <RegisteredError message={message} /> : null;
}
