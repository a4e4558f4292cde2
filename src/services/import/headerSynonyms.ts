import { normalizeText } from '../../domain/text';

export type HeaderRole =
  'sku' | 'name' | 'expectedQty' | 'barcode' | 'unit' | 'location' | 'unitCost' | 'variant' | 'parent';

// Each role lists comma-separated headers from the most to the least certain,
// in English, Spanish, French, German, Italian, Portuguese and Dutch.
const HEADER_SYNONYMS: Record<HeaderRole, string> = {
  sku: `
    sku, variant sku, custom sku, seller sku, merchant sku, product sku, item sku, sku code, sku id, sku number, sku no,
    stock keeping unit, ugs, código sku, internal reference, default code, referencia interna, référence interne,
    interne referenz, riferimento interno, interne referentie,
    item code, product code, stock code, article code, item number, item no, part number, part no, product number,
    product no, article number, article no, stock number, stock no, material number, catalog number, custom label,
    código de producto, código del producto, código de artículo, código artículo, code article, code produit,
    référence produit, référence article, artikelnummer, artikelnr, art nr, produktnummer, materialnummer,
    codice articolo, codice prodotto, cod articolo, código do produto, código do artigo, artikelcode, productnummer,
    drug code, pip code, ndc, pzn, pharmazentralnummer, code cip, código nacional, codice aic,
    reference, referencia, riferimento, referentie, ref, code, código, codice, cod, clave, plu,
    item id, product id, inventory id, item, article, artículo, artikel, articolo, artigo, id`,
  name: `
    name, item name, product name, product/service name, article name, title, product title, item title, display name,
    nombre, nombre del producto, nombre del artículo, nom, nom du produit, nom de l'article, artikelname, produktname,
    nome, nome prodotto, nome do produto, naam, productnaam, artikelnaam, título, titre, titel, titolo,
    désignation, libellé, bezeichnung, artikelbezeichnung, produktbezeichnung, designação, denominación,
    product, product/service, producto, produit, produkt, prodotto, produto, ingredient,
    item, article, artículo, artikel, articolo, artigo,
    item description, product description, material description, part description, description, desc,
    descripción, beschreibung, descrizione, descrição, omschrijving, artikelomschrijving`,
  expectedQty: `
    expected qty, expected quantity, expected, expected stock, expected count, cantidad esperada, quantité attendue,
    quantité théorique, stock théorique, sollbestand, sollmenge, quantità prevista, quantidade esperada, verwacht aantal,
    on hand, on hand current, quantity on hand, qty on hand, on hand quantity, on hand qty, stock on hand,
    units on hand, qoh, soh, system qty, system quantity, system stock, book qty, book quantity, book stock,
    current quantity, current qty, current stock, balance qty, closing stock, closing qty, actual qty,
    variant inventory qty, inventory quantity, inventory qty, stock quantity, stock qty, stock level, stock count,
    quantity in stock, qty in stock, units in stock, total stock, total quantity, total qty,
    cantidad a mano, stock actual, existencias, existencia, quantité en stock, stock actuel, lagerbestand,
    aktueller bestand, bestand, giacenza, esistenza, estoque atual, quantidade em estoque, estoque,
    huidige voorraad, voorraad, stock,
    quantity, qty, cantidad, cant, quantité, qté, menge, anzahl, quantità, qtà, quantidade, qtd, qtde, aantal,
    hoeveelheid, in stock, en stock, auf lager, in magazzino, em estoque, op voorraad, inventory, inventario,
    balance, saldo, available, available quantity, available qty, quantity available, qty available, available stock,
    disponible, cantidad disponible, quantité disponible, verfügbar, disponibile, disponível, beschikbaar`,
  barcode: `
    barcode, variant barcode, product barcode, item barcode, barcode number, barcodes, gtin, ean, ean13, ean code, upc,
    upc code, upc/ean, ean/upc, gtin/ean, gtin upc ean or isbn, código de barras, code-barres, code-barre,
    code à barres, strichcode, codice a barre, streepjescode, isbn`,
  unit: `
    unit, uom, unit of measure, unit of measurement, stock uom, base unit, unit name, usage unit, unidad,
    unidad de medida, unité, unité de mesure, einheit, mengeneinheit, maßeinheit, unità, unità di misura, unidade,
    unidade de medida, eenheid, maateenheid, udm, um`,
  location: `
    location, location name, location code, stock location, storage location, bin location, ubicación, emplacement,
    lagerort, lagerplatz, standort, ubicazione, localização, locatie, bin, shelf, aisle, rack,
    warehouse, warehouse name, almacén, bodega, entrepôt, lager, magazzino, armazém, depósito, magazijn,
    store, outlet, branch, site, zone, area, local`,
  unitCost: `
    unit cost, cost per item, cost per unit, default unit cost, cost price, item cost, variant cost, default cost,
    standard cost, standard price, average cost, avg cost, valuation rate, cost,
    purchase price, purchase cost, purchase rate, purchases unit price, supply price, buy price,
    coste unitario, costo unitario, coste, costo, precio de coste, precio de costo, precio de compra,
    coût unitaire, coût, prix d'achat, prix de revient, einkaufspreis, einstandspreis, ek preis, ek, stückkosten, kosten,
    prezzo di acquisto, custo unitário, custo, preço de custo, kostprijs, inkoopprijs`,
  variant: `
    option1 value, option2 value, option3 value, option value 1, option value 2, option value 3,
    attribute 1 value(s), attribute 2 value(s), attribute 3 value(s),
    variant option one value, variant option two value, variant option three value,
    variation name, variant name, variant title, variant values, variation, variant, variante,
    size, talla, taille, größe, taglia, tamanho, maat, color, colour, couleur, farbe, colore, cor, kleur`,
  parent: 'handle, url handle',
};

const PUNCTUATION_PATTERN = /[\s!-/:->@[-`{-~’°º€£]/g;

/** Ignores case, accents, spacing and punctuation. A question mark is kept, because "In stock?" is not a quantity. */
export function getHeaderKey(header: string): string {
  return normalizeText(header.replace('#', 'no')).replace(PUNCTUATION_PATTERN, '');
}

const RANKS_BY_ROLE = new Map(
  Object.entries(HEADER_SYNONYMS).map(([role, synonyms]) => [
    role,
    new Map(synonyms.split(',').map((synonym, rank) => [getHeaderKey(synonym.trim()), rank])),
  ]),
);

/** A lower rank is a better match. Returns `undefined` when `header` is not a synonym of `role`. */
export function getHeaderRank(role: HeaderRole, header: string): number | undefined {
  return RANKS_BY_ROLE.get(role)?.get(getHeaderKey(header));
}
