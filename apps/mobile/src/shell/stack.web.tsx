import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useColors } from '../ui/theme';

type Options = Parameters<typeof useNavigationBuilder>[1];

/**
 * The native stack's router without its browser view, whose headers and animations would add to
 * the first download. Covered screens keep their layout, so a list keeps its place.
 */
function StackNavigator(options: Options) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  const { background } = useColors();
  return (
    <NavigationContent>
      <div style={{ position: 'relative', flex: 1, background }}>
        {state.routes.map(({ key }, index) => (
          <div
            key={key}
            style={{ ...FILL, visibility: index === state.index ? undefined : 'hidden' }}
          >
            {descriptors[key]?.render()}
          </div>
        ))}
      </div>
    </NavigationContent>
  );
}

const FILL = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' } as const;

export const Stack: unknown = createNavigatorFactory(StackNavigator)();
