import { observable } from '@/services/observable';

/** How many sheets and menus are open. While any is, the screens behind cannot be focused or read aloud. */
export const openOverlays = observable(0);
