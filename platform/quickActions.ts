import * as QuickActions from 'expo-quick-actions';

let launchAction = QuickActions.initial;

/** Puts "Add subscription" on the app's icon and reports each use. Returns a way to stop. */
export function offerQuickAdd(onUse: () => void): () => void {
  void QuickActions.setItems([{ id: 'add-subscription', title: 'Add subscription', icon: 'add' }]);
  if (launchAction) onUse();
  launchAction = undefined;
  const subscription = QuickActions.addListener(onUse);
  return () => subscription.remove();
}
