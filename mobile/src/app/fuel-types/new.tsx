export { FuelTypeEditorScreen as default } from '../../features/fuel-types/fuel-type-editor-screen';
