export default function AboutSection() {
  return null;
}
