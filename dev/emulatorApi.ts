// Plain HTTP access to the emulators, for scripts, tests and the preview's panel.
import { AUTH_URL, FIRESTORE_URL, FUNCTIONS_URL, PROJECT_ID } from './environment';

async function postJson<Body>(url: string, body: object, idToken?: string): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken === undefined ? {} : { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

/** A refusal rejects with a message that contains `details.reason`. */
export async function postCallable<Result>(
  name: string,
  data: object = {},
  idToken?: string,
): Promise<Result> {
  const { result } = await postJson<{ result: Result }>(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    idToken,
  );
  return result;
}

export function fetchIdToken(email: string, password: string) {
  return postJson<{ idToken: string; localId: string }>(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    { email, password, returnSecureToken: true },
  );
}

/** Deletes every Firestore document and Auth account. */
export async function deleteEmulatorData(): Promise<void> {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  for (const url of [
    `${FIRESTORE_URL}/${projectPath}/databases/(default)/documents`,
    `${AUTH_URL}/${projectPath}/accounts`,
  ]) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned ${response.status}.`);
    }
  }
}
