export class FakePhotoDevice {}
