import type { Feature } from '@/app/feature';
import { ArrivalsScreen } from './ArrivalsScreen';
import { InventoryFormScreen } from './InventoryFormScreen';
import { InventoryItemScreen } from './InventoryItemScreen';

export const inventory: Feature = {
  screens: {
    InventoryItem: { path: 'inventory/:id', load: () => InventoryItemScreen },
    InventoryForm: { path: 'inventory-form', load: () => InventoryFormScreen },
    Arrivals: { path: 'arrivals', load: () => ArrivalsScreen },
  },
};
