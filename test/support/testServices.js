import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { TextInput, View } from 'react-native';
import { createControls } from '../../dev/standIns/controls';
import { createDatePicker } from '../../dev/standIns/datePicker';
import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';
import { createPickers } from '../../dev/standIns/pickers';
import { createSharedStandIns } from '../../dev/standIns/sharedStandIns';
import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const DateInput = ({ label, text, onChangeText }) => (
  <TextInput accessibilityLabel={label} value={text} onChangeText={onChangeText} />
);

/** Tests read the document from the `html` prop. */
const HtmlView = props => <View {...props} />;

/** Creates the `services` of one freshly installed device, and the `controls` that drive them. */
export const createTestServices = ({ apiUrl = '', controls = createControls() } = {}) => ({
  controls,
  services: {
    ...createSharedStandIns(controls),
    ...createStorageServices(createMemoryStorage()),
    ...createPickers(controls, async () => null),
    config: { apiUrl, deviceName: 'Test phone' },
    sqlite: createNodeSqlite(),
    DatePicker: createDatePicker(DateInput),
    HtmlView,
    fonts: {
      getFontUrl: async fileName => pathToFileURL(path.join(FONT_DIRECTORY, fileName)).href,
    },
  },
});
