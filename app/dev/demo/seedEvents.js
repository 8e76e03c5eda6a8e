import { saveComposition } from '../../src/db/compositionRepository';
import { saveEvent, setEventStatus } from '../../src/db/events/eventRepository';
import { getStarterItemId } from '../../src/db/starterCatalogueRepository';
import { parseDate, shiftDate } from '../../src/domain/calendar';
import { buildEventLine } from '../../src/domain/events';

const SATURDAY = 6;

const TEXTS = {
  en: {
    name: 'Camille and Hugo’s wedding',
    notes: 'Deliver by 10:00, through the orangery. Ivory ribbon on the bridal bouquet.',
    bridalBouquet: 'Bridal bouquet',
    delivery: 'Delivery and set-up',
  },
  fr: {
    name: 'Mariage de Camille et Hugo',
    notes: 'Livrer avant 10 h, par l’orangerie. Ruban ivoire pour le bouquet de la mariée.',
    bridalBouquet: 'Bouquet de mariée',
    delivery: 'Livraison et installation',
  },
};

const BRIDAL_RECIPE = {
  roseSweetAvalanche: 9,
  roseAvalanche: 7,
  gypsophila: 3,
  eucalyptus: 4,
  satinRibbon: 2,
};

/** Adds a wedding that is booked for a Saturday about three weeks from today. */
export async function seedEvents(db, { compositions, language }) {
  const texts = TEXTS[language];
  const bridalBouquet = await saveComposition(db, {
    name: texts.bridalBouquet,
    kind: 'product',
    labourMinutes: 45,
    lines: Object.entries(BRIDAL_RECIPE).map(([key, qty]) => ({
      itemId: getStarterItemId(key),
      qty,
    })),
  });
  const buildLine = (fields) => buildEventLine({ id: db.createId(), ...fields });
  const buildCompositionLine = ({ id, name }, qty) =>
    buildLine({ compositionId: id, label: name, qty });

  const wedding = await saveEvent(db, {
    name: texts.name,
    client: 'Camille Fabre',
    date: shiftDate(db.today, 14 + SATURDAY - parseDate(db.today).getDay()),
    venue: 'Domaine des Tilleuls',
    notes: texts.notes,
    discountValue: 5,
    lines: [
      buildCompositionLine(bridalBouquet, 1),
      buildCompositionLine(compositions.winterBlush, 3),
      buildCompositionLine(compositions.whiteCentrepiece, 12),
      buildLine({ label: texts.delivery, unitPriceHT: 120, vatRate: 20 }),
    ],
  });
  await setEventStatus(db, wedding.id, 'booked');
}
