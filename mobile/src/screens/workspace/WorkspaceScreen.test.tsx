import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { database } from '../../storage/database';
import { createSession } from '../../storage/sessions';
import { freshWorkspace, renderInApp } from '../../testing/harness';
import { WorkspaceScreen } from './WorkspaceScreen';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

const Stack = createNativeStackNavigator();
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  await freshWorkspace();
  await createSession({ title: 'Ramp', subject: 'physics', origin: 'typed', problemText: 'Find $v^2$' });
  renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Workspace" component={WorkspaceScreen} />
    </Stack.Navigator>,
  );
  await screen.findByText('Find v²');
});

test('renames a session, but not to nothing', async () => {
  await press('Options for Ramp');
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');
  await press('Save');
  await screen.findByText('Give it a title.');
  fireEvent.changeText(screen.getByLabelText('Title'), ' Slope ');
  await press('Save');
  await screen.findByRole('button', { name: 'Options for Slope' });
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
});

test('says when a delete fails, and shows the empty state once it works', async () => {
  await press('Options for Ramp');
  await press('Delete');
  jest.spyOn(database, 'run').mockRejectedValueOnce(new Error('locked'));
  await press('Delete');
  await screen.findByText(/could not be deleted/);
  await press('Delete');
  await screen.findByText('No sessions yet');
});

test('a filter with no matches offers the way back', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Coding' }));
  await press('Show all');
  await screen.findByText('Find v²');
});
