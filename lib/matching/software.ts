/** A program, operating system or package as a tool reports it. What the tool left out is ''. */
export type Software = {
  vendor: string;
  name: string;
  version: string;
  /** `windows`, `macos`, `linux`, `ios`, `android` or ''. */
  platform: string;
  /** `program`, `os`, or a package format: `deb`, `rpm`, `apk`, `npm`, `pypi`, `maven`, `nuget`, `gem`, `go`… */
  format: string;
};
