import type { Position } from '@sumbi/models/geo';
import { useEffect, useState } from 'react';
import { LocationMap } from '../spots';

const DEBOUNCE_MS = 400;

/** Follows `position` once typing pauses, because each new position loads a native map. */
export function PositionPreview({
  name,
  position,
}: {
  name: string;
  position: Position | null;
}) {
  const [shownPosition, setShownPosition] = useState(position);
  useEffect(() => {
    const timer = setTimeout(() => setShownPosition(position), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return shownPosition && <LocationMap position={shownPosition} name={name} />;
}
