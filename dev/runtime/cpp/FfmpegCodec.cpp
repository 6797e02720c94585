// The ffmpeg program as a stand-in for the phones' system codecs.
#include "FfmpegProcess.hpp"
#include "audio/SystemCodec.hpp"
#include "support/ByteReader.hpp"

#include <sys/wait.h>
#include <unistd.h>

#include <optional>

namespace sayleaf {
namespace {

class FfmpegDecoder final : public Decoder {
public:
  explicit FfmpegDecoder(const std::string& path) : _path(path) { seekToSecond(0); }

  PcmFormat getFormat() const override { return _format; }

  size_t readFrames(float* frames, size_t frameCount) override {
    if (!_process || !_process->getPipe()) {
      return 0;
    }
    const size_t readCount =
        std::fread(frames, sizeof(float) * _format.channelCount, frameCount, _process->getPipe());
    // A killed process must not look like the end of the audio.
    if (readCount < frameCount) {
      if (const int status = _process->waitForExit(); WIFSIGNALED(status)) {
        throw std::runtime_error("ffmpeg was killed while decoding");
      }
    }
    return readCount;
  }

  void seekToSecond(int64_t second) override {
    // atrim counts decoded samples, so it is exact where container timestamps are not.
    const std::string filter = "atrim=start_sample=" + std::to_string(second * _format.sampleRate);
    _process.emplace(std::vector<std::string>{"-protocol_whitelist", "file", "-i", "file:" + _path,
                                              "-map", "0:a:0", "-af", filter, "-c:a", "pcm_f32le",
                                              "-f", "wav", "pipe:1"},
                     STDOUT_FILENO);
    readWavHeader();
  }

private:
  std::string readHeaderBytes(size_t byteCount) {
    std::string bytes(byteCount, '\0');
    if (std::fread(bytes.data(), 1, byteCount, _process->getPipe()) != byteCount) {
      throw std::runtime_error("Cannot decode audio: ffmpeg found no audio track");
    }
    return bytes;
  }

  void readWavHeader() {
    readHeaderBytes(12); // "RIFF", size and "WAVE".
    while (true) {
      const std::string chunkId = readHeaderBytes(4);
      const auto chunkSize = ByteReader(readHeaderBytes(4)).readValue<uint32_t>();
      if (chunkId == "data") {
        return;
      }
      const std::string chunk = readHeaderBytes(chunkSize + chunkSize % 2);
      if (chunkId == "fmt ") {
        ByteReader reader(chunk);
        reader.skipBytes(2); // Format tag.
        _format.channelCount = reader.readValue<uint16_t>();
        _format.sampleRate = reader.readValue<int32_t>();
      }
    }
  }

  std::string _path;
  PcmFormat _format{};
  std::optional<FfmpegProcess> _process;
};

} // namespace

std::unique_ptr<Decoder> openSystemDecoder(const std::string& path) {
  return std::make_unique<FfmpegDecoder>(path);
}

void writeSystemAac(const std::string& path, int bitsPerSecond, const SampleProvider& readSamples) {
  FfmpegProcess process({"-f", "f32le", "-ar", std::to_string(kSampleRate), "-ac", "1", "-i",
                         "pipe:0", "-c:a", "aac", "-b:a", std::to_string(bitsPerSecond), "-f",
                         "ipod", "-y", "file:" + path},
                        STDIN_FILENO);
  for (Samples samples = readSamples(); !samples.empty(); samples = readSamples()) {
    if (std::fwrite(samples.data(), sizeof(float), samples.size(), process.getPipe()) !=
        samples.size()) {
      throw std::runtime_error("ffmpeg stopped reading its input");
    }
  }
  if (const int status = process.waitForExit(); status != 0) {
    throw std::runtime_error("ffmpeg failed with wait status " + std::to_string(status));
  }
}

} // namespace sayleaf
