// Preloaded into the background process by a test that cannot wait for minutes or days to pass.
const realNow = Date.now;
Date.now = () => realNow() + Number(process.env.CLOCK_AHEAD_MS);
