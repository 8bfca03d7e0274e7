// Each file in services/ is a component that runs for as long as someone is signed in.
const files = require.context('./services', false, /^\.\/\w+\.js$/);

export function SignedInServices() {
  return files.keys().map((file) => {
    const Service = files(file).default;
    return <Service key={file} />;
  });
}
