import fieldLimits from '../../../api/fieldLimits.json';

function toSentenceCase(text) {
  return text === text.toUpperCase() ? text.charAt(0) + text.slice(1).toLowerCase() : text;
}

/** Returns the initial values of an item created for `printedLine`. The purchase gives its price. */
export function suggestItemValues({ description, priceUnit, unitsPerPack }) {
  return {
    name: toSentenceCase(description.slice(0, fieldLimits.Item.name.maxLength)),
    ...(priceUnit === 'piece' && { category: 'supply' }),
    ...(unitsPerPack !== null && { unitsPerPack }),
  };
}
