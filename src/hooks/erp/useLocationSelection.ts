import { useState } from 'react';

import { listSubtreeIds, type ErpLocation } from '../../domain/erpLocations';

export interface LocationSelection {
  selectedIds: ReadonlySet<number>;
  /** Whether toggling a location also toggles its descendants, which hold separate stock. */
  includesDescendants: boolean;
  setIncludesDescendants: (includesDescendants: boolean) => void;
  toggleLocation: (locationId: number) => void;
  setSelected: (locationIds: readonly number[], isSelected: boolean) => void;
}

/** A single location starts selected. */
export function useLocationSelection(locations: readonly ErpLocation[]): LocationSelection {
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(locations.length === 1 ? locations.map(({ id }) => id) : []),
  );
  const [includesDescendants, setIncludesDescendants] = useState(true);

  function setSelected(locationIds: readonly number[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const id of locationIds) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  function toggleLocation(locationId: number): void {
    const locationIds = includesDescendants ? listSubtreeIds(locations, locationId) : [locationId];
    setSelected(locationIds, !selectedIds.has(locationId));
  }

  return { selectedIds, includesDescendants, setIncludesDescendants, toggleLocation, setSelected };
}
