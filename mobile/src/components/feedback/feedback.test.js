import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import '../../i18n';
import { DialogProvider, ErrorBanner, ListScreen, QueryState, ReasonSheet, Text } from '..';

// The real icon waits for its font, and would redraw after each test has ended.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => act(() => onlineManager.setOnline(true)));

describe('QueryState', () => {
  const show = (query) => render(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>);

  test('shows saved data rather than a later failure', () => {
    show({ data: 'Creta', error: new Error('Timed out') });
    expect(screen.getByText('Creta')).toBeOnTheScreen();
    expect(screen.queryByText('Timed out')).toBeNull();
  });

  test('offers a retry after a failure', async () => {
    const refetch = jest.fn();
    show({ error: new Error('Timed out'), refetch });
    expect(screen.getByText('Timed out')).toBeOnTheScreen();
    await press('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('stops spinning when the connection goes', () => {
    show({});
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

test('a failure for want of a connection stops saying so once there is one', () => {
  onlineManager.setOnline(false);
  render(<ErrorBanner error={{ code: 'offline', message: 'Offline' }} />);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  act(() => onlineManager.setOnline(true));
  expect(screen.getByText(/the connection is back/)).toBeOnTheScreen();
});

describe('ListScreen', () => {
  const list = (query) => (
    <ListScreen title="Cars" query={query} renderItem={({ id }) => <Text>{id}</Text>} empty={{ title: 'No cars' }} />
  );

  test('joins the pages, and asks for the next one without restarting a fetch', () => {
    const query = {
      data: { pages: [{ items: [{ id: 'a' }] }, { items: [{ id: 'b' }] }] },
      hasNextPage: true,
      fetchNextPage: jest.fn(),
    };
    render(list(query));
    expect(screen.getByText('b')).toBeOnTheScreen();
    screen.UNSAFE_getByType(FlatList).props.onEndReached();
    expect(query.fetchNextPage.mock.calls).toEqual([[{ cancelRefetch: false }]]);
  });

  test('is called empty only once it has loaded', () => {
    render(list({}));
    expect(screen.queryByText('No cars')).toBeNull();
    screen.rerender(list({ data: { items: [] } }));
    expect(screen.getByText('No cars')).toBeOnTheScreen();
  });
});

describe('ReasonSheet', () => {
  function open(onSubmit) {
    const onClose = jest.fn();
    render(<ReasonSheet title="Waive the code" onSubmit={onSubmit} onClose={onClose} />, { wrapper: DialogProvider });
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Phone is flat');
    return onClose;
  }

  test('stays open with what was typed after a refusal, and closes on success', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(new Error('Timed out'));
    const onClose = open(onSubmit);
    await press('Waive the code');
    expect(screen.getByText('Timed out')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();

    await press('Waive the code');
    expect(onSubmit).toHaveBeenLastCalledWith('Phone is flat');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before typed text is thrown away', async () => {
    const onClose = open(jest.fn());
    await press('Close');
    await press('Keep editing');
    expect(onClose).not.toHaveBeenCalled();

    await press('Close');
    await press('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});
