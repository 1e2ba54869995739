// SCAFFOLD
export function PreviewPage() {
  return <iframe title="Phone" src="/" width={390} height={844} />;
}
