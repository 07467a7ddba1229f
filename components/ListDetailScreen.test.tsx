import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '@/tests/support/render-component';
import { ListDetailScreen } from './ListDetailScreen';
import { Text } from './Text';

describe('ListDetailScreen', () => {
  it.each([
    [767, 0],
    [768, 1],
  ])('at a width of %i dp renders %i detail panes', (width, expectedCount) => {
    Dimensions.set({ window: { width, height: 1024, scale: 2, fontScale: 1 } });
    renderComponent(
      <ListDetailScreen detail={<Text>Detail</Text>}>
        <Text>List</Text>
      </ListDetailScreen>,
    );
    expect(screen.queryAllByText('Detail')).toHaveLength(expectedCount);
  });
});
