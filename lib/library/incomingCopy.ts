import { readPicked, type PickedFile } from './pickedFile';
export class IncomingCopy {
  constructor(private readonly picked: PickedFile) {}
  bytes = () => readPicked(this.picked);
}
