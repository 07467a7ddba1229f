export { writeBatch as default } from '../exports/dsfinvk/write-batch';
