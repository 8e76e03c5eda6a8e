import { CatalogueScreen } from './CatalogueScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ItemFormScreen } from './ItemFormScreen';
import { StarterCatalogueScreen } from './StarterCatalogueScreen';

export const catalogueRoutes = [
  { name: 'Catalogue', component: CatalogueScreen },
  { name: 'StarterCatalogue', component: StarterCatalogueScreen },
  { name: 'ItemDetail', component: ItemDetailScreen },
  { name: 'ItemForm', component: ItemFormScreen },
];
