const metroPort = process.env.RCT_METRO_PORT ?? '8081';

console.log(`
Forecount is starting.

  Browser preview   http://localhost:${metroPort}

  Tablet or phone   Install the development build once, with Xcode or Android Studio:
                      npm run ios --workspace apps/mobile/dev
                      npm run android --workspace apps/mobile/dev
                    Then join this computer's network and scan the QR code below.
                    The app finds the server by itself.

  Sign in with a test login: Owner, Manager, Clerk or New user.
`);
