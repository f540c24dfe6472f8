import {
  billingDetailsEndpoints,
  NO_BILLING_DETAILS,
  settlementEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeClientSettlement,
  createClientDraft,
} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';
import {readWorkbookRecords} from '../../support/readWorkbookRecords.ts';

const COMPANY_DETAILS = {
  legalName: 'Ceiba Logistics LLC',
  address: '12 Calle Comercio',
  taxNumber: '66-0123456',
  phone: '787-555-0100',
  email: 'billing@ceiba.example',
  terms: 'Pay by transfer',
};
const CLIENT_DETAILS = {
  legalName: 'Acme Holdings Inc.',
  taxNumber: '66-0999999',
  terms: 'Net 30',
};
const PRINTED_VALUES = [COMPANY_DETAILS, CLIENT_DETAILS].flatMap(Object.values);

async function saveDetails({admin, client}, companyDetails, clientDetails) {
  await admin.request(billingDetailsEndpoints.updateForCompany, {
    body: companyDetails,
  });
  await admin.request(billingDetailsEndpoints.updateForClient, {
    params: client,
    body: clientDetails,
  });
}

/** Returns the values of the details that each of the two documents prints. */
async function listPrintedValues({admin}, settlement) {
  const input = {params: settlement};
  const pdfText = await extractPdfText(
    await admin.request(settlementEndpoints.getPdf, input),
  );
  const workbook = readWorkbookRecords(
    await admin.request(settlementEndpoints.getXlsx, input),
  );
  return [pdfText, JSON.stringify(workbook)].map(text =>
    PRINTED_VALUES.filter(value => text.includes(value)),
  );
}

test("a draft's documents print the details of the company and the client", async ({
  company,
}) => {
  const draft = await createClientDraft(company);

  await saveDetails(company, COMPANY_DETAILS, CLIENT_DETAILS);

  expect(await listPrintedValues(company, draft)).toEqual([
    PRINTED_VALUES,
    PRINTED_VALUES,
  ]);
});

test('a closed settlement keeps the details that it closed with', async ({
  company,
}) => {
  await saveDetails(company, COMPANY_DETAILS, CLIENT_DETAILS);
  const settlement = await closeClientSettlement(company);

  await saveDetails(company, NO_BILLING_DETAILS, {legalName: 'Renamed'});

  expect(await listPrintedValues(company, settlement)).toEqual([
    PRINTED_VALUES,
    PRINTED_VALUES,
  ]);
});

test('a change keeps the fields that it does not name', async ({company}) => {
  await saveDetails(company, COMPANY_DETAILS, {});

  await saveDetails(company, {email: ''}, {});

  expect(
    await company.admin.request(billingDetailsEndpoints.getForCompany),
  ).toEqual({...COMPANY_DETAILS, email: ''});
});

test('a malformed email is refused', async ({company}) => {
  const response = await company.admin.send(
    billingDetailsEndpoints.updateForCompany,
    {body: {email: 'billing'}},
  );

  expect(response.body.error.details.fields).toEqual(['email']);
});
