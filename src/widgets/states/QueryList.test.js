import { screen } from '@testing-library/react-native';

import { renderWidget } from '../../../test/support/renderWidget';
import { EmptyState, ListRow, QueryList } from '..';

const renderList = props =>
  renderWidget(
    <QueryList
      empty={<EmptyState icon="doctor" title="No doctors yet" />}
      renderItem={({ item }) => <ListRow title={item.name} />}
      {...props}
    />
  );

const ROWS = [{ id: 'a', name: 'Dr Rao' }];

test.each([
  ['the rows while it reloads', { query: { data: ROWS, isLoading: true } }, 'Dr Rao'],
  ['the empty state', { query: { data: [] } }, 'No doctors yet'],
  ['no results for a search', { query: { data: [] }, searchText: 'xyz' }, /Nothing matches “xyz”/],
  ['an error in place of stale rows', { query: { data: ROWS, error: new Error() } }, /Couldn't/],
])('shows %s', (description, props, expected) => {
  renderList(props);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows progress before the first result', () => {
  renderList({ query: { isLoading: true } });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
