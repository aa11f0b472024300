import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { pressButton } from '../support/form-actions';
import { listInaccessibleControls } from './inaccessible-controls';
import { createWorkplace, ROUTE_CASES, type Workplace } from './route-cases';

let workplace: Workplace;

beforeAll(async () => {
  workplace = await createWorkplace();
});

test('every route has a case', () => {
  const routes = getMockContext('src/app')
    .keys()
    .map((key) => key.replace(/^\.\/|\.tsx$/g, ''))
    .filter((route) => !route.endsWith('_layout'));

  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(routes));
});

test.each(
  ROUTE_CASES.map(
    (routeCase) => [[routeCase.route, routeCase.state].join(' ').trim(), routeCase] as const,
  ),
)(
  'every control of %s has a role and a name',
  async (_name, { launch, expectedText, steps = [] }) => {
    await launch(workplace);
    await screen.findAllByText(expectedText);
    expect(listInaccessibleControls()).toEqual([]);

    for (const [action, expectedStepText] of steps) {
      await (typeof action === 'function' ? action() : pressButton(action));
      await screen.findAllByText(expectedStepText);
      expect(listInaccessibleControls()).toEqual([]);
    }
  },
);
