import { previewContent, previewFixture } from '../../../test/support/importServices';

function previewHeaders(headerLine: string) {
  return previewContent(`${headerLine}\n${headerLine.replace(/[^,]+/g, '1')}`);
}

describe('column detection', () => {
  it.each([
    ' S K U ,NAME,Expected_Qty',
    'Código,Descripción,Existencias',
    'REFERENCE,Désignation,Quantite',
    'Art.-Nr.,Bezeichnung,Bestand',
    'Codice articolo,Descrizione,Giacenza',
    'Código do produto,Nome,Estoque',
    'Artikelcode,Omschrijving,Voorraad',
    '*ItemCode,ItemName,Quantity',
    'Item,Item Name,Balance Qty',
    'PIP code,Description,On hand',
    'Part #,Item,Qty (pcs)',
    'SKU (required),Name (optional),Quantity (required)',
  ])('finds the SKU, name and quantity in %p', async (headerLine) => {
    const [sku, name, header] = headerLine.split(',').map((text) => text.trim());

    const { mapping } = await previewHeaders(headerLine);

    expect(mapping).toMatchObject({ sku, name, expectedQty: [{ header, locationName: null }] });
  });

  it.each([
    ['SKU,In stock?,Low stock amount,Stock', 'Stock'],
    ['SKU,Available,Committed,On hand (new),On hand (current)', 'On hand (current)'],
    ['SKU,Forecasted Quantity,Counted,Quantity On Hand', 'Quantity On Hand'],
    ['SKU,New Quantity Shop,Stock Alert Count Shop,Current Quantity Shop', 'Current Quantity Shop'],
    ['sku,inventory_policy,reorder_point_Shop,inventory_Shop', 'inventory_Shop'],
    ['SKU,Stock (min),Stock (max),Stock', 'Stock'],
  ])('takes the quantity of %p from %p', async (headerLine, header) => {
    expect((await previewHeaders(headerLine)).mapping.expectedQty).toMatchObject([{ header }]);
  });

  it.each(['SKU,Quantity,Quantity', 'SKU,Stock (2025),Stock (2026)', 'SKU,Qty (cases),Qty (kg)'])(
    'asks which column of %p is the quantity',
    async (headerLine) => {
      expect((await previewHeaders(headerLine)).question).toMatchObject({ type: 'quantityColumn' });
    },
  );

  it('lists the headers when no column is a quantity', async () => {
    expect((await previewFixture('unknown-headers.csv')).question).toEqual({
      type: 'missingColumns',
      missingColumns: 'quantity',
      headers: ['SKU', 'Title', 'Harbour Street', 'Market stall'],
    });
  });

  it('finds the header row below title rows', async () => {
    expect((await previewFixture('paged-report.csv')).mapping.sku).toBe('Item code');
  });
});
