import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';

/** Asks for the camera once it is `wanted`. */
export function useCameraAccess(wanted: boolean) {
  const { scanner } = useDevice();
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>(
    'asking',
  );

  useEffect(() => {
    if (!wanted) return;
    scanner.requestAccess().then(
      granted => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [scanner, wanted]);

  return access;
}
