// The screens that neither the Calculators tab nor a slab needs. A browser fetches them together, as one script.
export { LineEditor } from '@/components/boq/LineEditor';
export { CustomEditor } from '@/components/custom/CustomEditor';
export { CuttingView } from '@/components/cutting/CuttingView';
export { ImportPage } from '@/components/importing/ImportPage';
export { LibraryImport } from '@/components/importing/LibraryImport';
export { LibraryScreen } from '@/components/library/LibraryScreen';
export { MaterialEditor } from '@/components/library/MaterialEditor';
export { BarsPage } from '@/components/members/BarsPage';
export { NoteScreen } from '@/components/notes/NoteScreen';
export { ProjectEditor } from '@/components/projects/ProjectEditor';
export { ProjectScreen } from '@/components/projects/ProjectScreen';
export { ProjectsScreen } from '@/components/projects/ProjectsScreen';
export { MarkPage } from '@/components/schedule/MarkPage';
export { SteelSettingsPage } from '@/components/schedule/SteelSettingsPage';
export { SteelView } from '@/components/schedule/SteelView';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
