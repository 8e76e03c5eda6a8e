import { withPremium } from '../premium/withPremium';
import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';
import { EventsScreen } from './EventsScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

export const eventsRoutes = [
  { name: 'Events', component: withPremium(EventsScreen, 'events') },
  { name: 'EventDetail', component: withPremium(EventDetailScreen, 'events') },
  { name: 'EventForm', component: withPremium(EventFormScreen, 'events') },
  { name: 'EventShoppingList', component: withPremium(ShoppingListScreen, 'events') },
];
