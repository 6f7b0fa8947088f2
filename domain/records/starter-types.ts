const types = (icons: Record<string, string>) =>
  Object.entries(icons).map(([label, icon]) => ({ id: label.toLowerCase().replace(/\W+/g, '-'), label, icon }));

/** What a new environment starts with. Icons are named from Material Community Icons. */
export const STARTER_TYPES = {
  incidentTypes: types({
    'Welfare check': 'heart-pulse',
    Medical: 'medical-bag',
    Overdose: 'ambulance',
    'Cold or heat': 'thermometer-alert',
    Fire: 'fire',
    Flooding: 'waves',
    'Clearance notice': 'file-alert-outline',
    'Safety concern': 'shield-alert-outline',
  }),
  serviceTypes: types({
    Meal: 'food',
    Water: 'cup-water',
    Blanket: 'bed-empty',
    Clothing: 'tshirt-crew',
    'Hygiene kit': 'shower',
    'Bus pass': 'bus',
    Naloxone: 'medication',
    'ID help': 'card-account-details-outline',
  }),
  hazardTypes: types({
    Needles: 'needle',
    'Fire risk': 'fire',
    Flooding: 'waves',
    Waste: 'trash-can-outline',
    'Unsafe structure': 'home-alert-outline',
    Traffic: 'car',
  }),
};
