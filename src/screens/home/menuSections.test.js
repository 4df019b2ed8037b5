import { listMenuSections } from './menuSections';

test('offers staff none of the owner screens', () => {
  const items = listMenuSections({ isOwner: false }).flatMap(section => section.items);
  expect(items.map(item => item.key)).toEqual([
    'purchases',
    'suppliers',
    'dayEnd',
    'doctors',
    'sync',
    'settings',
    'account',
  ]);
});
