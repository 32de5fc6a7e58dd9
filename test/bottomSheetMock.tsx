import { useImperativeHandle } from 'react';

/** The real sheet never finishes its animations in Jest. This one shows its children and closes at once. */
export function BottomSheetMock({
  ref,
  children,
  onClose,
  backdropComponent: Backdrop,
  backgroundComponent: Background,
}) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return (
    <>
      <Backdrop />
      <Background />
      {children}
    </>
  );
}
