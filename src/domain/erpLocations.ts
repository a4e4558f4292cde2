import { sortBy } from './sortBy';
import { getSortKey, normalizeText, splitWords } from './text';

export interface ErpLocation {
  id: number;
  /** The full path, such as "WH/Stock/Shelf 1". */
  name: string;
  /** From the root to the parent. It includes locations that cannot hold stock. */
  ancestorIds: number[];
  companyId: number | null;
}

export interface LocationNode extends ErpLocation {
  /** The number of ancestors that are in the tree. */
  depth: number;
  /** The part of `name` below the nearest ancestor in the tree. */
  relativeName: string;
  descendantCount: number;
  searchText: string;
}

/** Returns the locations in natural order, each directly followed by its descendants. */
export function buildLocationTree(locations: readonly ErpLocation[]): LocationNode[] {
  const locationsById = new Map(locations.map((location) => [location.id, location]));
  const descendantCounts = new Map<number, number>();
  for (const ancestorId of locations.flatMap((location) => location.ancestorIds)) {
    descendantCounts.set(ancestorId, (descendantCounts.get(ancestorId) ?? 0) + 1);
  }

  function listAncestors(location: ErpLocation): ErpLocation[] {
    return location.ancestorIds.flatMap((id) => locationsById.get(id) ?? []);
  }

  // A tab sorts before every printable character, and the id separates siblings that share a name.
  function getPathKey(location: ErpLocation): string {
    return [...listAncestors(location), location].map(({ id, name }) => `${getSortKey(name)}\t${id}\t`).join('');
  }

  return sortBy(locations, getPathKey).map((location) => {
    const ancestors = listAncestors(location);
    const parent = ancestors.at(-1);
    return {
      ...location,
      depth: ancestors.length,
      relativeName: parent ? location.name.replace(`${parent.name}/`, '') : location.name,
      descendantCount: descendantCounts.get(location.id) ?? 0,
      searchText: normalizeText(location.name),
    };
  });
}

export function searchLocations(nodes: readonly LocationNode[], searchText: string): LocationNode[] {
  const words = splitWords(normalizeText(searchText));
  return nodes.filter((node) => words.every((word) => node.searchText.includes(word)));
}

/** Returns `rootId` and the ids of its descendants. */
export function listSubtreeIds(locations: readonly ErpLocation[], rootId: number): number[] {
  return locations.filter(({ id, ancestorIds }) => id === rootId || ancestorIds.includes(rootId)).map(({ id }) => id);
}
