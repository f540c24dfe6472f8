import {describe, expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {parseColumns, parseFile} from '../../support/manifestParsing.ts';

const BILLING_ADDRESS = '1 Main St';

function parseLines(...lines) {
  return parseFile(buildCsv(...lines));
}

describe('headers', () => {
  test.each([
    ['N° DOCUMENTO', 'A1', 'trackingCode'],
    ['Nº de guía', 'A1', 'trackingCode'],
    ['NUMERODEGUIA', 'A1', 'trackingCode'],
    ['Tracking #', 'A1', 'trackingCode'],
    ['# de venta', '2000001', 'trackingCode'],
    ['Order ID (required)', 'A1', 'trackingCode'],
    ['Delivery Order (D.O.) No.', 'A1', 'trackingCode'],
    ['Ship To - Name', 'Ana', 'recipientName'],
    ['Nombre del destinatario', 'Ana', 'recipientName'],
    ['ship-phone-number', '555', 'phone'],
    ['Teléfono (opcional)', '555', 'phone'],
    ['Dirección de entrega', ADDRESS, 'addressText'],
    ['Punto final de entrega', ADDRESS, 'addressText'],
    ['DIRECCIONDEENTREGA', 'Sol 1', 'addressText'],
    ['ship-address-3', 'B', 'addressDetail'],
    ['C.P.', '00901', 'postalCode'],
    ['Total weight', '1', 'weightLb'],
    ['Override Weight (Ounces)', '1', 'weightLb'],
    ['Billing Address', ADDRESS, null],
    ['Teléfono remitente', '555', null],
    ['Customer ID', 'C-1001', null],
    ['Cantidad', '1', null],
    ['Item', '1', null],
    ['Order', 'first', null],
    ['Weight (tons)', '1', null],
    ['Estado', 'PR', null],
    ['Longitud', '30', null],
    ['Order Date', '2027-12-22', null],
    ['Total', '45.50', null],
  ])('maps "%s" holding %s to %s', async (header, value, field) => {
    const {columnMapping} = await parseLines(
      `${header};Boxes;Notes`,
      `${value};1;Call`,
    );

    expect(columnMapping[0]).toBe(field);
  });

  test('prefers a tracking number to an order number, row by row', async () => {
    const {trackingCodes} = await parseLines(
      'Delivery order,Guía,Address',
      `1001,G1,${ADDRESS}`,
      `1002,,${ADDRESS}`,
    );

    expect(trackingCodes).toEqual(['G1', '1002']);
  });

  test('leaves the choice between two equal address columns to the user', async () => {
    const {columnMapping} = await parseLines(
      'Address,Address',
      `${ADDRESS},${ADDRESS}`,
    );

    expect(columnMapping).toEqual([null, null]);
  });
});

describe('values', () => {
  test.each([
    ['Ciudad;Estado', 'Ponce;Pagado', {addressText: `${ADDRESS}, Ponce`}],
    [
      'Ciudad;Estado',
      'Apodaca;Nuevo León',
      {addressText: `${ADDRESS}, Apodaca, Nuevo León`},
    ],
    [
      'Departamento;Ciudad',
      'Antioquia;Bello',
      {addressText: `${ADDRESS}, Bello, Antioquia`},
    ],
    [
      'Piso;Depto;Localidad;Ciudad',
      '2;2;Palermo;CABA',
      {addressText: `${ADDRESS}, 2, 2, Palermo, CABA`},
    ],
    [
      'Referencia',
      'Casa azul',
      {trackingCode: 'A0', notes: 'Referencia: Casa azul'},
    ],
    ['Ciudad;Estado', 'Ponce;Facturado', {addressText: `${ADDRESS}, Ponce`}],
    [
      'Ciudad;Estado',
      'Miami;Florida',
      {addressText: `${ADDRESS}, Miami, Florida`},
    ],
    [
      'Full name;First name;Last name;Company',
      ';Ana;Peña;Acme',
      {recipientName: 'Ana Peña'},
    ],
    ['Buyer name;Ship to name', 'Hugo;', {recipientName: ''}],
    ['Payment Mode;Payment Amount', 'COD;45.5', {collectAmount: '45.50'}],
    ['Payment Mode;Payment Amount', 'Card;45.5', {collectAmount: null}],
    ['Weight - TotalOz', '24', {weightLb: 1.5}],
    ['Type', 'Envelope', {type: 'delivery'}],
    ['Pickup', 'TRUE', {type: 'pickup'}],
    ['Zone', 'Nowhere', {zoneId: null}],
    ['Instrucción', 'Tocar timbre', {notes: 'Instrucción: Tocar timbre'}],
    ['Name;Company', ';Farmacia Luz', {recipientName: 'Farmacia Luz'}],
    ['Lada;Teléfono', '55;55550101', {phone: '55 55550101'}],
    ['Weight (lb);Weight (oz)', '1;4', {weightLb: 1.25}],
    ['Weight (lb);Weight (oz)', '1.25;20', {weightLb: 1.25}],
  ])('reads %s = %s as %j', async (headers, row, expected) => {
    expect((await parseColumns(headers, row)).shipments).toMatchObject([
      expected,
    ]);
  });

  test('flags an unknown word in a column of types', async () => {
    const {errors} = await parseColumns('Type', 'Pickup', 'Envelope');

    expect(errors).toEqual([[2, 'type', 'invalid_type']]);
  });

  test("flags an unknown name in a column of the company's zones", async () => {
    const {errors} = await parseFile(
      buildCsv(
        'Tracking,Address,Zone',
        `A1,${ADDRESS},North`,
        `A2,${ADDRESS},Nowhere`,
      ),
      {namedRecords: [{field: 'zone', id: 'north', name: 'North'}]},
    );

    expect(errors).toEqual([[2, 'zone', 'unknown_name']]);
  });
});

describe('billing and sender columns', () => {
  test.each([
    [
      'a prefix',
      ['Order,Bill To Name,Bill To Address,Bill To City,Name,Address'],
    ],
    [
      'parentheses',
      [
        'Pedido,Nombre (facturación),Dirección (facturación),Ciudad (facturación),Nombre,Dirección',
      ],
    ],
    [
      'a group header',
      [
        ',Datos de facturación,,,Datos de envío,',
        'Pedido,Nombre,Dirección,Ciudad,Nombre,Dirección',
      ],
    ],
    [
      "a group header beside the buyer's",
      [
        'Ventas,Facturación al comprador,,,Compradores,',
        'Pedido,Razón social,Dirección,Ciudad,Comprador,Domicilio',
      ],
    ],
    [
      'the column before',
      ['Guía,Remitente,Dirección,Ciudad de origen,Destinatario,Dirección'],
    ],
    [
      'a buyer prefix',
      [
        'Order,Buyer Name,Buyer Address,Buyer City,Ship To Name,Ship To Address',
      ],
    ],
  ])(
    'never feed the destination when marked by %s',
    async (_name, headerLines) => {
      const {shipments} = await parseLines(
        ...headerLines,
        `1001,Hugo,${BILLING_ADDRESS},Boston,Ana,${ADDRESS}`,
      );

      expect(shipments).toMatchObject([
        {recipientName: 'Ana', addressText: ADDRESS},
      ]);
    },
  );

  test('do not fill a blank shipping address', async () => {
    const {errors} = await parseLines(
      'Order,Billing Address,Shipping Address',
      `1001,${BILLING_ADDRESS},`,
    );

    expect(errors).toEqual([[1, 'addressText', 'required']]);
  });

  test('give a phone only to a row that has no other', async () => {
    const {shipments} = await parseColumns(
      'Billing Phone;Shipping Phone',
      '111;222',
      '333;',
    );

    expect(shipments.map(({phone}) => phone)).toEqual(['222', '333']);
  });
});

describe('the header row', () => {
  test.each([
    ['labels', ['Nombre:,Droguería Central,Dirección:,Calle Sol']],
    [
      'labels in the cells of their values',
      ['Fecha: 08/01/2027,Dirección: Calle Sol 5,Tel: 555-0100'],
    ],
    ['a title and an address', ['Droguería Central', 'Calle Sol 500,San Juan']],
  ])('is found in unfamiliar words under %s', async (_name, letterhead) => {
    const {headerRow, shipments} = await parseLines(
      ...letterhead,
      '',
      'Boleta,Quién,Dónde,Cuánto',
      `B-101,Ana,${ADDRESS},2`,
    );

    expect(headerRow).toBe(letterhead.length + 2);
    expect(shipments).toMatchObject([
      {trackingCode: 'B-101', addressText: ADDRESS},
    ]);
  });
});

test.each([
  [',', '"Pepe" Rivera'],
  [';', '"Pepe", el de "La Casita"'],
  ['\t', '"Pepe Rivera'],
])(
  'with the delimiter %j, reads the unquoted cell %s',
  async (delimiter, recipientName) => {
    const rows = [
      ['Tracking', 'Name', 'Address'],
      ['A1', recipientName, ADDRESS],
      ['A2', 'Ana', `"${ADDRESS}"`],
    ];

    const {shipments} = await parseLines(
      ...rows.map(row => row.join(delimiter)),
    );

    expect(shipments).toMatchObject([{recipientName}, {addressText: ADDRESS}]);
  },
);
