import {EMPTY_PORTFOLIO} from '../../src/domain/portfolio/holdings';
import type {HoldingInput} from '../../src/domain/portfolio/schema';
import type {Holding, Portfolio} from '../../src/domain/portfolio/types';
import {ImportError} from '../../src/domain/transfer/ImportError';
import {
  addImportedHoldings,
  planImport,
} from '../../src/domain/transfer/importPlan';
import type {Answers} from '../../src/domain/transfer/spreadsheet/questions';
import {readTable} from '../../src/domain/transfer/spreadsheet/readTable';
import {parseTable} from '../../src/domain/transfer/spreadsheet/table';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {createHoldingFixture} from '../../e2e/portfolioFixtures';

export const HEADER = 'Date,Quantity,Unit,Karat,Unit price,Currency';

export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return createHoldingFixture('holding-1', {
    unitType: 'oz',
    quantity: 2,
    purchasedAt: '2020-03-15',
    ...overrides,
  });
}

/** 2 oz bought at 1800, of which 0.5 was sold at 1700, and a gifted ring. */
export const PORTFOLIO: Portfolio = {
  holdings: [
    buildHolding({remainingQty: 1.5}),
    buildHolding({
      id: 'holding-2',
      unitType: 'g',
      quantity: 31.103,
      karat: 18,
      pricePerUnit: 0,
      isGift: true,
      note: 'Ring, "Zoë"',
    }),
  ],
  sales: [
    {
      id: 'sale-1',
      unitType: 'oz',
      quantity: 0.5,
      pricePerUnit: 1700,
      currency: 'USD',
      soldAt: '2022-10-20',
      costBasis: 900,
      realizedGain: -50,
      lots: [{holdingId: 'holding-1', qty: 0.5}],
    },
  ],
};

export function readCsv(lines: string[], answers: Answers = {}) {
  return readTable(parseTable(lines.join('\n')), {
    today: '2027-01-11',
    displayCurrency: 'USD',
    answers,
  });
}

export function readHoldings(
  lines: string[],
  answers?: Answers,
): HoldingInput[] {
  return readCsv(lines, answers).rows?.map(row => row.holding) ?? [];
}

export function listQuestionKinds(lines: string[]) {
  return readCsv(lines).questions.map(question => question.kind);
}

/** Returns each error as its row number, column header and code. */
export function readErrors(lines: string[], answers?: Answers) {
  return readCsv(lines, answers).errors.map(error => [
    error.rowNumber,
    error.column?.header,
    error.code,
  ]);
}

export function importCsv(text: string, portfolio = EMPTY_PORTFOLIO) {
  const plan = planImport(
    readCsv([text]).rows ?? [],
    portfolio.holdings,
    false,
  );
  let idCount = portfolio.holdings.length;
  const result = addImportedHoldings(
    portfolio,
    plan.holdings,
    0,
    () => `imported-${(idCount += 1)}`,
  );
  return {plan, portfolio: result};
}

export function catchImportError(operation: () => unknown): ImportError {
  try {
    operation();
  } catch (error) {
    if (error instanceof ImportError) {
      return error;
    }
    throw error;
  }
  throw new Error('Expected the operation to throw an ImportError.');
}

export function seedPortfolio(
  services: FakeServices,
  data = PORTFOLIO,
): Promise<void> {
  return services.files.writeFile(
    'documents',
    'portfolio.1.json',
    JSON.stringify({version: 1, data}),
  );
}
