import { useState } from 'react';
import { Button } from '../../components';

/** A button that mounts `sheet(close)` when pressed, so each opening starts with a fresh form. */
export function SheetButton({ sheet, ...button }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small variant="tinted" {...button} onPress={() => setOpen(true)} />
      {open ? sheet(() => setOpen(false)) : null}
    </>
  );
}
