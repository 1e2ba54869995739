import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

function assertNoBareText(nodes, parentType) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node !== 'string') {
      assertNoBareText(node.children, node.type);
    } else if (parentType !== 'Text') {
      throw new Error(`The string "${node}" is a child of <${parentType}>, not of <Text>.`);
    }
  }
}

/**
 * Throws on any commit that has a string outside `Text`, which a phone cannot render.
 * Testing Library's `unstable_validateStringsRenderedWithinText` fails on every render in 13.3.
 */
export function renderWithTextCheck(element) {
  let result = null;
  const checkTree = () => assertNoBareText(result?.toJSON(), 'root');
  result = render(
    <Profiler id="root" onRender={checkTree}>
      {element}
    </Profiler>,
  );
  checkTree();
}
