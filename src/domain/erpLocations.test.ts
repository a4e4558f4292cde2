import { buildLocationTree, listSubtreeIds, searchLocations } from './erpLocations';

const LOCATIONS = [
  { id: 5, name: 'WH/Stock/Aisle 10', ancestorIds: [1, 2] },
  { id: 6, name: 'WH/Stock B', ancestorIds: [1] },
  { id: 4, name: 'WH/Stock/Aisle 9/Top/Bin 1', ancestorIds: [1, 2, 3, 99] },
  { id: 2, name: 'WH/Stock', ancestorIds: [1] },
  { id: 3, name: 'WH/Stock/Aisle 9', ancestorIds: [1, 2] },
].map((location) => ({ ...location, companyId: 1 }));

describe('buildLocationTree', () => {
  it('lists each location before its descendants, in natural order', () => {
    expect(buildLocationTree(LOCATIONS).map(({ id }) => id)).toEqual([2, 3, 4, 5, 6]);
  });

  it('names a location relative to its nearest listed ancestor', () => {
    expect(buildLocationTree(LOCATIONS)[2]).toMatchObject({ depth: 2, relativeName: 'Top/Bin 1' });
  });

  it('counts the descendants at every depth', () => {
    expect(buildLocationTree(LOCATIONS).map(({ descendantCount }) => descendantCount)).toEqual([3, 1, 0, 0, 0]);
  });
});

describe('searchLocations', () => {
  it('matches every word anywhere in the full name', () => {
    expect(searchLocations(buildLocationTree(LOCATIONS), ' BIN aisle ')).toMatchObject([{ id: 4 }]);
  });
});

describe('listSubtreeIds', () => {
  it('omits a sibling whose name has the same prefix', () => {
    expect(listSubtreeIds(LOCATIONS, 2).sort()).toEqual([2, 3, 4, 5]);
  });
});
