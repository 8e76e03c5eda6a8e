/** The icon of each kind of link that has no composition. */
export const ICON_BY_KIND = { noMaterialCost: 'bicycle-outline', notASale: 'gift-outline' };

export function toCompositionTarget(composition) {
  return { kind: 'composition', compositionId: composition.id };
}
