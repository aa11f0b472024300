import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { listInaccessibleControls } from './inaccessible-controls';

test.each([
  ['a Pressable without a role', <Pressable key="" aria-label="Send" onPress={jest.fn()} />],
  ['a Pressable without a name', <Pressable key="" role="button" onPress={jest.fn()} />],
  ['an input with only a placeholder', <TextInput key="" placeholder="Title" />],
  ['a Switch without a name', <Switch key="" onValueChange={jest.fn()} />],
])('reports %s', (_description, control) => {
  render(control);

  expect(listInaccessibleControls()).toHaveLength(1);
});

test('accepts a button that is named by its text', () => {
  render(
    <Pressable role="button" onPress={jest.fn()}>
      <Text>Send</Text>
    </Pressable>,
  );

  expect(listInaccessibleControls()).toEqual([]);
});
