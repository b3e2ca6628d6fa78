import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AssistantsScreen } from '../screens/AssistantsScreen';
import { CardsScreen } from '../screens/CardsScreen';
import { InfoScreen } from '../screens/InfoScreen';
import { LeisureScreen } from '../screens/LeisureScreen';
import { NutritionScreen } from '../screens/NutritionScreen';
import { VocabularyScreen } from '../screens/VocabularyScreen';
import type { AssistantRoutes } from './routes';

const Stack = createNativeStackNavigator<AssistantRoutes>();

export function AssistantsNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="hub" component={AssistantsScreen} />
      <Stack.Screen name="cards" component={CardsScreen} />
      <Stack.Screen name="info" component={InfoScreen} />
      <Stack.Screen name="leisure" component={LeisureScreen} />
      <Stack.Screen name="nutrition" component={NutritionScreen} />
      <Stack.Screen name="vocabulary" component={VocabularyScreen} />
    </Stack.Navigator>
  );
}
