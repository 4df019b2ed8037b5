const openMenu = async ({ press, waitForText }) => {
  await press('Menu');
  await waitForText('Purchases');
};

const waitForHome = ({ waitForText }) => waitForText("Today's sales");

export const scenes = [
  { name: 'owner', start: 'owner', run: waitForHome },
  { name: 'empty', start: 'emptyStore', run: waitForHome },
  {
    name: 'offline',
    start: 'staff',
    async run({ controls, waitForText }) {
      await waitForText("Today's sales");
      await controls.update({ isOnline: false });
      await waitForText('Offline');
    },
  },
  { name: 'menu-owner', start: 'owner', run: openMenu },
  { name: 'menu-staff', start: 'staff', run: openMenu },
];
