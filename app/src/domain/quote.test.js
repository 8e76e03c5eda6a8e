import { createTestCosting } from '../../test/createTestCosting';
import { buildCompositionLine, buildFeeLine } from '../../test/eventBuilders';
import { pickEventChanges } from './eventFormValues';
import { copyEvent, EMPTY_EVENT, getResumedStatus, isQuoteExpired } from './events';
import { buildQuote, buildUpdatedQuote, lockLine } from './quote';

const POSY = { id: 'posy', name: 'Posy', lines: [{ itemId: 'rose', qty: 1 }] };

function createCosting({ unitCost = 1, composition, settings } = {}) {
  const compositions = [{ ...POSY, ...composition }];
  return createTestCosting({ items: [{ id: 'rose', unitCost }], compositions, settings });
}

const buildEvent = (...lines) => ({ ...EMPTY_EVENT, lines });
const buildLockedEvent = () =>
  buildEvent(lockLine(createCosting(), buildCompositionLine(POSY, 10)));

test('a unit price is rounded to the cent before it is multiplied', () => {
  const event = buildEvent(buildCompositionLine(POSY, 100));
  expect(buildQuote(createCosting({ unitCost: 1.111 }), event).subtotalHT).toBe(333);
});

test('in a currency without cents, a unit price is rounded to a whole amount', () => {
  const costing = createCosting({ unitCost: 111.1, settings: { currency: 'JPY' } });
  expect(buildQuote(costing, buildEvent(buildCompositionLine(POSY, 10))).subtotalHT).toBe(3330);
});

test('each line takes its own tax rate, or else the shop’s', () => {
  const costing = createCosting({ composition: { vatRate: 10 } });
  const event = buildEvent(
    buildCompositionLine(POSY, 1),
    buildFeeLine({ vatRate: 5.5 }),
    buildFeeLine(),
  );
  expect(buildQuote(costing, event).lines.map((line) => line.vatRate)).toEqual([10, 5.5, 20]);
});

test('a shop that is not registered charges no tax on a fee', () => {
  const costing = createCosting({ settings: { isVatRegistered: false } });
  expect(buildQuote(costing, buildEvent(buildFeeLine({ vatRate: 20 }))).totalTTC).toBe(50);
});

test('the margin allows for labour and the discount', () => {
  const costing = createCosting({
    composition: { labourMinutes: 6 },
    settings: { labourRatePerHour: 10 },
  });
  const event = { ...buildEvent(buildCompositionLine(POSY, 10)), discountValue: 50 };
  expect(buildQuote(costing, event).currentMargin.amount).toBe(10);
});

test('a locked line keeps its tax rate when the shop’s changes', () => {
  const costing = createCosting({ settings: { vatRate: 10 } });
  expect(buildQuote(costing, buildLockedEvent()).totalTTC).toBe(36);
});

test('no update is offered while the catalogue is unchanged', () => {
  expect(buildUpdatedQuote(createCosting(), buildLockedEvent())).toBeNull();
});

test('a composition in a cycle cannot be locked', () => {
  const costing = createCosting({ composition: { lines: [{ subCompositionId: 'posy', qty: 1 }] } });
  expect(() => lockLine(costing, buildCompositionLine(POSY, 1))).toThrow(
    expect.objectContaining({ code: 'event_line_unpriced' }),
  );
});

test('a copy of a quote follows today’s prices', () => {
  const copy = copyEvent(buildLockedEvent(), 'Copy');
  expect(buildQuote(createCosting({ unitCost: 2 }), copy).subtotalHT).toBe(60);
});

test('a cancelled event resumes as quoted only if it had locked its prices', () => {
  const events = [buildLockedEvent(), buildEvent(buildCompositionLine(POSY, 1))];
  expect(events.map(getResumedStatus)).toEqual(['quoted', 'draft']);
});

test('a quote expires after its last valid day', () => {
  const event = { status: 'quoted', validUntil: '2027-04-10' };
  expect(['2027-04-10', '2027-04-11'].map((day) => isQuoteExpired(event, day))).toEqual([
    false,
    true,
  ]);
});

test('a changed discount is saved with its kind, and with no other field', () => {
  const event = { ...EMPTY_EVENT, id: 'wedding' };
  expect(pickEventChanges(event, { ...event, discountValue: 5 })).toEqual({
    id: 'wedding',
    discountKind: 'percent',
    discountValue: 5,
  });
});
