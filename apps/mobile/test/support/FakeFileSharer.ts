export class FakeFileSharer {}
