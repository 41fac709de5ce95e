import { deviceStore } from './deviceStore';
import { Repository } from './repository';

export const repository = new Repository(deviceStore);
