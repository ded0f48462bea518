// What can be verified about the iOS project without Xcode. Nothing here compiles Swift.
import './swift-syntax.check';
import './bridge-contracts.check';
import './prebuild.check';
