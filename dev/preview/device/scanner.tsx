import type { Scanner } from '@mitaine/app/src/device/parts';
import { useEffect, type ComponentProps } from 'react';
import { readSettings } from '../phone/settings';
import { onSignal } from '../phone/signals';

function Viewfinder({ onScan }: ComponentProps<Scanner['Viewfinder']>) {
  useEffect(() => onSignal('scan', onScan), [onScan]);
  return (
    <div
      data-testid="viewfinder"
      style={{
        position: 'absolute',
        inset: 0,
        background: 'linear-gradient(135deg, #334155, #0F172A)',
      }}
    />
  );
}

/** Sees a watch's QR code when it is clicked on the page. */
export const scanner: Scanner = {
  requestAccess: async () => readSettings().cameraAllowed,
  Viewfinder,
};
