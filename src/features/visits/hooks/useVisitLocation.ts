import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useDeviceServices, type LocationResult } from '../../../shared/device';
import type { VisitDraft, VisitLocation } from '../model/drafts';

export type LocationStatus = 'idle' | 'locating' | Exclude<LocationResult['status'], 'located'>;

interface VisitLocationControls {
  location: VisitLocation | null;
  status: LocationStatus;
  /** A failure keeps the previous location. */
  refreshLocation(): void;
  /** Also cancels a request in progress. */
  setLocation(location: VisitLocation | null): void;
}

export function useVisitLocation(
  control: Control<VisitDraft>,
  locatesOnMount: boolean,
): VisitLocationControls {
  const { location: locationService } = useDeviceServices();
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const [status, setStatus] = useState<LocationStatus>(locatesOnMount ? 'locating' : 'idle');

  useEffect(() => {
    if (status !== 'locating') {
      return;
    }
    let isCancelled = false;
    void locationService.getCurrentLocation().then((result) => {
      if (isCancelled) {
        return;
      }
      if (result.status === 'located') {
        const { latitude, longitude, accuracyMeters } = result;
        onChange({ lat: latitude, lng: longitude, accuracyMeters, isManual: false } satisfies VisitLocation);
      }
      setStatus(result.status === 'located' ? 'idle' : result.status);
    });
    return () => {
      isCancelled = true;
    };
  }, [locationService, onChange, status]);

  return {
    location: value,
    status,
    refreshLocation: () => setStatus('locating'),
    setLocation: (location) => {
      setStatus('idle');
      onChange(location);
    },
  };
}
